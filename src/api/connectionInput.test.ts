import { parseServerAddress, parseUploadKey } from './connectionInput';

describe('parseServerAddress', () => {
  it.each([
    ['handover.example.com', 'https://handover.example.com'],
    [' HTTPS://Handover.Example.com/ \n', 'https://handover.example.com'],
    ['\u200bhandover.example.com//', 'https://handover.example.com'],
    ['handover.example.com:8443', 'https://handover.example.com:8443'],
    ['https://handover.example.com:443', 'https://handover.example.com'],
    ['Localhost:8787', 'http://localhost:8787'],
    ['https://localhost:8787', 'https://localhost:8787'],
    ['http://127.0.0.1:8787/', 'http://127.0.0.1:8787'],
    ['[::1]:8787', 'http://[::1]:8787'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseServerAddress(text)).toEqual({ value: expected });
  });

  it.each([
    [' ', 'required'],
    ['handover. example.com', 'hasSpace'],
    ['https://', 'invalid'],
    ['https//handover.example.com', 'invalid'],
    ['handover,example.com', 'invalid'],
    ['handover..example.com', 'invalid'],
    ['handover.example.com:99999', 'invalid'],
    ['sam@example.com', 'invalid'],
    ['http://handover.example.com', 'insecure'],
    ['http://localhost.example.com', 'insecure'],
    ['ftp://localhost', 'insecure'],
    ['https://handover.example.com/h/abc', 'hasPath'],
    ['handover.example.com?key=1', 'hasPath'],
  ])('refuses %j as %s', (text, expected) => {
    expect(parseServerAddress(text)).toEqual({ error: expected });
  });
});

describe('parseUploadKey', () => {
  it('removes what a paste adds around the key, and keeps its case', () => {
    expect(parseUploadKey(' \u200eTest-Upload-Key-0001\r\n')).toEqual({
      value: 'Test-Upload-Key-0001',
    });
  });

  it.each([
    ['\n', 'required'],
    ['test-upload key-0001', 'invalidCharacter'],
    ['test–upload–key–0001', 'invalidCharacter'],
    ['a'.repeat(15), 'invalidLength'],
    ['a'.repeat(257), 'invalidLength'],
  ])('refuses %j as %s', (text, expected) => {
    expect(parseUploadKey(text)).toEqual({ error: expected });
  });
});
