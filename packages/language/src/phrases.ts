// A sentence is written in English where it is used, and is its own key in the catalogs. These
// types admit only sentences that have been translated.
import type rules from '../fr/rules.json';
import type server from '../fr/server.json';

/** Said by code that the app shares with the server, or stored for the app to show. */
export type RuleSentence = keyof typeof rules;
/** Anything that the server says: refusals, mails, PDFs. */
export type Sentence = RuleSentence | keyof typeof server;

/** Fills a sentence's `{{placeholders}}`. A list goes with `{{name, list}}`. */
export type Values = Record<string, string | number | readonly string[]>;

/** A sentence with its values, kept apart until the reader's language is known. */
export interface Phrase<S extends Sentence = Sentence> {
  message: S;
  values?: Values;
}

/** What the app or the server hands to a shared rule that has to make text. */
export type Say = (words: Phrase<RuleSentence>) => string;

export function phrase<S extends Sentence>(message: S, values?: Values): Phrase<S> {
  return { message, values };
}
