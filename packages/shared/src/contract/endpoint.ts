import { z } from 'zod';

/** Who may call an endpoint. `staff` admits operators and supervisors. */
export type AccessLevel = 'public' | 'member' | 'staff' | 'operator' | 'supervisor';

/** One HTTP route. The server, the clients and the OpenAPI document are all derived from these definitions. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path, whose `:name` segments `params` describes. */
  path: string;
  summary: string;
  access: AccessLevel;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON body or, with `upload`, the text parts of the multipart body. */
  body?: z.ZodType;
  upload?: { fieldName: string; maxBytes: number };
  /** The JSON response. An endpoint with neither `response` nor `contentType` answers 204. */
  response?: z.ZodType;
  /** The media type of a response that is not JSON. */
  contentType?: string;
  /** The status of a successful response with a body. The default is 200. */
  status?: 201 | 202;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes to `Definition`. */
export type EndpointInput<Definition extends Endpoint> = {
  [Part in keyof Definition & RequestPart]: z.input<Definition[Part]>;
};

/** What the handler of `Definition` receives after validation. */
export type ParsedEndpointInput<Definition extends Endpoint> = {
  [Part in keyof Definition & RequestPart]: z.output<Definition[Part]>;
};

export type EndpointResponse<Definition extends Endpoint> = Definition extends { response: z.ZodType }
  ? z.output<Definition['response']>
  : void;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();

const MAX_PAGE_SIZE = 1000;

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce
    .number<number | string>()
    .int()
    .min(1)
    .overwrite((limit) => Math.min(limit, MAX_PAGE_SIZE))
    .default(50),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional().describe('Messages by property name, on a 400.'),
});
export type ErrorResponse = z.output<typeof errorResponseSchema>;
