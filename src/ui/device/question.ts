export interface Question {
  title: string;
  text?: string;
  yes: string;
  no: string;
  destructive?: boolean;
}

/** Resolves with true for yes, and false for no or for dismissing the question. */
export type Confirm = (question: Question) => Promise<boolean>;
