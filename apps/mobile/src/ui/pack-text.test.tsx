import { render, screen } from '@testing-library/react-native';
import { PackText } from './index';

test('shows English with an EN tag where the French is missing', async () => {
  await render(<PackText text={{ en: 'Send a runner' }} language="fr" />);
  expect(screen.getByText(/Send a runner/)).toBeOnTheScreen();
  expect(screen.getByTestId('english-fallback')).toHaveTextContent('EN');
});

test('shows markup as the text that it is', async () => {
  await render(<PackText text={{ en: 'x', fr: 'Le champ contient <script>alert(1)</script>' }} language="fr" />);
  expect(screen.getByText('Le champ contient <script>alert(1)</script>')).toBeOnTheScreen();
  expect(screen.queryByTestId('english-fallback')).toBeNull();
});
