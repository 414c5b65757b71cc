/** The Japanese side of an English catalogue: the same keys, less the singular forms, which Japanese does not have. */
export type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
