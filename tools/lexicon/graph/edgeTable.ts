import { partOfSpeechSchema, type PartOfSpeech } from '@glosa/domain';
import type { Translation, TranslationTable } from './translationTable';

/** One dictionary row's vote. */
export interface Edge {
  target: Translation;
  partOfSpeech: PartOfSpeech | null;
  weight: number;
}

/** Stands for the last offset of an empty list. */
export const NO_EDGE = -1;

const FIELD_OFFSETS = { previousEdge: 0, target: 1, partOfSpeech: 2, weight: 3 };
const PARTS_OF_SPEECH = [null, ...partOfSpeechSchema.options];

/** Linked lists of edges in one array of numbers. The garbage collector need not copy or trace them. */
export class EdgeTable {
  private readonly fields: number[] = [];

  constructor(private readonly translations: TranslationTable) {}

  /** Appends `edge` to the list that ends at `lastOffset`, and returns its offset. */
  appendEdge(lastOffset: number, { target, partOfSpeech, weight }: Edge): number {
    const offset = this.fields.length;
    this.fields.push(lastOffset, target.id, PARTS_OF_SPEECH.indexOf(partOfSpeech), weight);
    return offset;
  }

  /** Returns copies of the edges of the list that ends at `lastOffset`, in the order of their addition. */
  listEdges(lastOffset: number): Edge[] {
    const edges: Edge[] = [];
    for (
      let offset = lastOffset;
      offset !== NO_EDGE;
      offset = this.getField(offset + FIELD_OFFSETS.previousEdge)
    ) {
      edges.push({
        target: this.translations.getById(this.getField(offset + FIELD_OFFSETS.target)),
        partOfSpeech: PARTS_OF_SPEECH[this.getField(offset + FIELD_OFFSETS.partOfSpeech)] ?? null,
        weight: this.getField(offset + FIELD_OFFSETS.weight),
      });
    }
    return edges.reverse();
  }

  private getField(offset: number): number {
    const value = this.fields[offset];
    if (value === undefined)
      throw new RangeError(`offset must be below ${this.fields.length}, received ${offset}`);
    return value;
  }
}
