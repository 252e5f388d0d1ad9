import type { Command } from 'commander'

export function declareBackupCommands(_program: Command): void {}
