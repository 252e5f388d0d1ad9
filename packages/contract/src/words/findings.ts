/** What a file check found: what will happen on paper, and what to do. */
export const findings = {}
