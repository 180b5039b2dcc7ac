import type { ExpertTags } from '@deckle/shared';
import type { ReactNode } from 'react';
import { Badge, Row } from '..';

export function TagList({ fields = [], skills = [] }: Partial<ExpertTags>): ReactNode {
  if (fields.length + skills.length === 0) return null;
  return (
    <Row gap="xs" isWrapping>
      {fields.map((field) => (
        <Badge key={field} tone="success" label={field} />
      ))}
      {skills.map((skill) => (
        <Badge key={skill} label={skill} />
      ))}
    </Row>
  );
}
