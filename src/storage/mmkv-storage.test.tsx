import { createMMKV } from 'react-native-mmkv';

import { createMmkvStorage } from './mmkv-storage';

// Without the native module, `createMMKV` returns the library's own in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

describe('createMmkvStorage', () => {
  it('reads a written value', () => {
    const storage = createMmkvStorage();

    storage.setString('draft', '{"name":"南"}');

    expect(storage.getString('draft')).toBe('{"name":"南"}');
  });

  it('lets a failed write throw', () => {
    expect(() => createMmkvStorage().setString('', 'value')).toThrow(/empty key/);
  });

  it('recovers the data after a checksum error', () => {
    createMmkvStorage();

    expect(createMMKV).toHaveBeenCalledWith(
      expect.objectContaining({ recoveryStrategy: 'recover-on-error' }),
    );
  });
});
