export const severities = ['note', 'warning', 'serious'] as const
