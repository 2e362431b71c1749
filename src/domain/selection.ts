/** Returns the selection after a tap on `tapped`. */
export function toggleSelection<Option>(
  selection: readonly Option[],
  tapped: Option,
  { isSingle }: { isSingle: boolean },
): Option[] {
  if (isSingle) return [tapped];
  return selection.includes(tapped)
    ? selection.filter((option) => option !== tapped)
    : [...selection, tapped];
}
