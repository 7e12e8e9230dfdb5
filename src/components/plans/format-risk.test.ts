import { formatRisk, getRiskTone } from './format-risk';

it.each([
  [0, '0.0%'],
  [0.0994, '9.9%'],
  [0.0996, '10%'],
  [0.2, '20%'],
  [0.201, '20%+'],
])('formats a risk of %f as %s', (probability, expectedText) => {
  expect(formatRisk(probability)).toBe(expectedText);
});

it.each([
  [0.029, 'secondary'],
  [0.0296, 'warning'],
  [0.099, 'warning'],
  [0.0996, 'danger'],
])('gives a risk of %f the %s tone of its rounded value', (probability, expectedTone) => {
  expect(getRiskTone(probability)).toBe(expectedTone);
});
