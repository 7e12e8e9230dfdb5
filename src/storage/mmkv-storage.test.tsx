import { createMmkvStorage } from './mmkv-storage';

// Without the native module, `createMMKV` returns the library's own in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));

describe('createMmkvStorage', () => {
  it('reads a written value', () => {
    const storage = createMmkvStorage();

    storage.setString('draft', '{"name":"南"}');

    expect(storage.getString('draft')).toBe('{"name":"南"}');
  });

  it('lets a failed write throw', () => {
    expect(() => createMmkvStorage().setString('', 'value')).toThrow(/empty key/);
  });

  it('removes one of two keys', () => {
    const storage = createMmkvStorage();
    storage.setString('history-a', 'a');
    storage.setString('history-b', 'b');

    storage.remove('history-a');

    expect(['history-a', 'history-b'].map(storage.getString)).toEqual([undefined, 'b']);
  });
});
