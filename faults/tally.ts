/** The figures of a run, by name. */
export class Tally extends Map<string, number> {
  of(name: string): number {
    return this.get(name) ?? 0
  }

  add(name: string, count = 1): void {
    this.set(name, this.of(name) + count)
  }
}
