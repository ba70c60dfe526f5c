import type { en } from './en';

interface EnglishPlural {
  one: string;
  other: string;
}

/** The CLDR categories of Polish, Ukrainian and Czech. Czech uses `many` only for fractions. */
interface SlavicPlural extends EnglishPlural {
  few: string;
  many: string;
}

type Translated<Node> = Node extends string
  ? string
  : Node extends EnglishPlural
    ? SlavicPlural
    : { [Key in keyof Node]: Translated<Node[Key]> };

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | EnglishPlural
    ? Key
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

/** The shape of a translation of the English messages. */
export type Messages = Translated<typeof en>;
export type MessageKey = KeyPaths<typeof en>;
