/** One stored value of a collection, as parsed JSON. */
export interface Part {
  collection: string;
  number: number;
  /** None when the value could not be fetched or parsed. */
  content: unknown;
}

/** Numbers a part that an upgrade made from another collection. Every stored part outranks it. */
export const DERIVED_PART = -1;
