import onnxProto from 'onnx-proto';

const { onnx } = onnxProto;

export type GraphNode = onnxProto.onnx.NodeProto;

const FLOAT_TYPE = onnx.TensorProto.DataType.FLOAT;

/** An editable ONNX model whose weights are `Constant` nodes, as in every model that Paddle2ONNX exports. */
export class OnnxGraph {
  private readonly model: onnxProto.onnx.ModelProto;
  private readonly graph: onnxProto.onnx.GraphProto;

  constructor(modelBytes: Uint8Array) {
    this.model = onnx.ModelProto.decode(modelBytes);
    this.graph = this.model.graph as onnxProto.onnx.GraphProto;
  }

  private get nodes(): GraphNode[] {
    return this.graph.node as GraphNode[];
  }

  findNodes(opType: string): GraphNode[] {
    return this.nodes.filter((node) => node.opType === opType);
  }

  findProducer(tensorName: string | undefined): GraphNode | undefined {
    return this.nodes.find((node) => node.output[0] === tensorName);
  }

  findConsumers(producer: GraphNode): GraphNode[] {
    return this.nodes.filter((node) => node.input.includes(producer.output[0] ?? ''));
  }

  /** Returns a copy of the node's input at `inputIndex`, or `undefined` if that input is not a constant. */
  readConstant(node: GraphNode, inputIndex: number): Float32Array | undefined {
    const bytes = this.findProducer(node.input[inputIndex])?.attribute[0]?.t?.rawData;
    return bytes ? new Float32Array(new Uint8Array(bytes).buffer) : undefined;
  }

  /** Replaces the node's input at `inputIndex`. `dims` defaults to the shape of the constant that it replaces. */
  writeConstant(node: GraphNode, inputIndex: number, values: Float32Array, dims?: number[]): void {
    const name = `constant_${this.nodes.length}`;
    const tensor = {
      dims: dims ?? this.findProducer(node.input[inputIndex])?.attribute[0]?.t?.dims,
      dataType: FLOAT_TYPE,
      rawData: new Uint8Array(values.buffer),
    };
    const attribute = [{ name: 'value', type: onnx.AttributeProto.AttributeType.TENSOR, t: tensor }];
    this.nodes.unshift(onnx.NodeProto.create({ opType: 'Constant', output: [name], attribute }));
    node.input[inputIndex] = name;
  }

  /** Makes `node` compute its output with another operator. */
  replaceOperator(node: GraphNode, opType: string, input: string[], attributes: Record<string, number> = {}): void {
    const type = onnx.AttributeProto.AttributeType.FLOAT;
    const attribute = Object.entries(attributes).map(([name, f]) => ({ name, type, f }));
    Object.assign(node, { opType, input: [...input], attribute });
  }

  /** Adds a node after all others, and returns the name of its output. */
  appendNode(opType: string, input: string[], attributes: Record<string, number | number[]>): string {
    const { INT, INTS } = onnx.AttributeProto.AttributeType;
    const attribute = Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value },
    );
    const name = `appended_${this.nodes.length}`;
    this.nodes.push(onnx.NodeProto.create({ opType, input, output: [name], attribute }));
    return name;
  }

  /** Serialises the nodes that `outputNames` depend on. Intermediate tensors may be named. */
  encode(outputNames: string[]): Uint8Array {
    const requiredNames = new Set(outputNames);
    const node = this.nodes
      .toReversed()
      .filter(({ input, output }) => {
        const isRequired = output.some((name) => requiredNames.has(name));
        if (isRequired) input.forEach((name) => requiredNames.add(name));
        return isRequired;
      })
      .reverse();
    const output = outputNames.map((name) => ({ name, type: { tensorType: { elemType: FLOAT_TYPE } } }));
    return onnx.ModelProto.encode({ ...this.model, graph: { ...this.graph, node, output } }).finish();
  }
}
