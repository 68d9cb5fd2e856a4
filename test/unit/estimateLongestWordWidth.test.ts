import { estimateLongestWordWidth } from '../../src/components/estimateLongestWordWidth';

describe('estimateLongestWordWidth', () => {
  it('measures only the longest word', () => {
    expect(estimateLongestWordWidth('In Ordner speichern', 16)).toBe(84);
  });

  it('gives each full-width character one em', () => {
    expect(estimateLongestWordWidth('フォルダに保存', 16)).toBe(112);
  });
});
