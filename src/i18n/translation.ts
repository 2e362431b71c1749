/** The keys of an English area, with any string as each value. */
export type Translation<Area> = {
  [Key in keyof Area]: Area[Key] extends string ? string : Translation<Area[Key]>;
};
