import { buildBatchNickname } from '../batch';

describe('buildBatchNickname', () => {
  it('does not number a single propagation', () => {
    expect(buildBatchNickname('Node', 0, 1)).toBe('Node');
  });

  it('numbers a batch from 1', () => {
    expect(buildBatchNickname('Node', 0, 2)).toBe('Node 1');
  });

  it('shortens by whole code points to stay within 60', () => {
    expect(buildBatchNickname('🌱'.repeat(60), 49, 50)).toBe(`${'🌱'.repeat(57)} 50`);
  });

  it('uses the same prefix for one-digit and two-digit numbers', () => {
    expect(buildBatchNickname('a'.repeat(60), 0, 10)).toBe(`${'a'.repeat(57)} 1`);
  });
});
