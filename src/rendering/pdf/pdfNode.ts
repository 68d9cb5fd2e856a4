import { formatReference, type ObjectWriter } from './objectWriter';

/** Returns the reference to `node`, and writes `node` first unless the file holds it. */
export type WriteNode = (node: PdfNode) => string;

/** An indirect object without a number, so that it can be cached and written to any number of files. */
export type PdfNode = (writeNode: WriteNode) => { entries: string; streamBytes?: Uint8Array };

export interface PdfResource {
  category: 'ExtGState' | 'Font' | 'Pattern' | 'XObject';
  /** Includes the slash. It is unique in the process, so operators that use it are valid in every file. */
  name: string;
  node: PdfNode;
}

/** A content stream and the resources that it names. */
export interface Drawing {
  operators: string;
  resources: Set<PdfResource>;
}

const NUMBER_PRECISION = 10_000;

let resourceCount = 0;

export function createResource(category: PdfResource['category'], node: PdfNode): PdfResource {
  resourceCount += 1;
  return { category, name: `/R${resourceCount}`, node };
}

/** Rounding also prevents exponent notation, which PDF lacks. */
export function formatNumbers(values: readonly number[]): string {
  return values.map((value) => Math.round(value * NUMBER_PRECISION) / NUMBER_PRECISION).join(' ');
}

export function formatResources(resources: Set<PdfResource>, writeNode: WriteNode): string {
  const entriesByCategory: Record<string, string> = {};
  for (const { category, name, node } of resources) {
    entriesByCategory[category] = `${entriesByCategory[category] ?? ''}${name} ${writeNode(node)} `;
  }
  const categories = Object.entries(entriesByCategory).map(
    ([category, entries]) => `/${category} <<${entries}>>`,
  );
  return `/Resources <<${categories.join(' ')}>>`;
}

export function createNodeWriter(writer: ObjectWriter): WriteNode {
  const objectNumbers = new WeakMap<PdfNode, number>();
  return function writeNode(node: PdfNode): string {
    let objectNumber = objectNumbers.get(node);
    if (objectNumber === undefined) {
      objectNumber = writer.allocateNumber();
      objectNumbers.set(node, objectNumber);
      const { entries, streamBytes } = node(writeNode);
      const lengthEntry = streamBytes ? ` /Length ${streamBytes.length}` : '';
      writer.writeObject(objectNumber, `<<${entries}${lengthEntry}>>`, streamBytes);
    }
    return formatReference(objectNumber);
  };
}
