import { TEXT_LIMITS, truncateText } from './text';

/** How many propagations one save can create. */
export const BATCH_SIZE = { min: 1, max: 50 } as const;

/** Numbers a batch from 1, shortening `nickname` so that the highest number still fits. */
export function buildBatchNickname(nickname: string, index: number, batchSize: number): string {
  if (batchSize === 1) {
    return nickname;
  }
  return `${truncateText(nickname, TEXT_LIMITS.name - ` ${batchSize}`.length)} ${index + 1}`;
}
