const dayFormat = new Intl.DateTimeFormat('en-IN', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
})
const timeFormat = new Intl.DateTimeFormat('en-IN', { hour: 'numeric', minute: '2-digit' })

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
