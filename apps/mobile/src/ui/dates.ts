const dayFormat = new Intl.DateTimeFormat('en-IN', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
})
const timeFormat = new Intl.DateTimeFormat('en-IN', { hour: 'numeric', minute: '2-digit' })

const dueFormat = new Intl.DateTimeFormat('en-IN', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'Asia/Kolkata',
})

/** Sat, 9 Jan: a day that a shop has promised, which is India's wherever the device is. */
export function formatDue(at: string | Date): string {
  return dueFormat.format(new Date(at))
}

/** 6 Jan 2027 */
export function formatDay(at: string | Date): string {
  return dayFormat.format(new Date(at))
}

/** 3:05 pm */
export function formatTime(at: string | Date): string {
  return timeFormat.format(new Date(at))
}

export function formatMoment(at: string | Date): string {
  return `${formatDay(at)}, ${formatTime(at)}`
}
