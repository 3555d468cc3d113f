import { screen } from '@testing-library/react-native';
import { startApp, tap } from '#testing/app';

test('in History a sideways swipe is left to turn the month, and does not go back', async () => {
  await startApp();
  await tap('History');
  await screen.findByLabelText('Previous month');
  const { props } = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen').findLast(({ props }) =>
    props.screenId?.startsWith('History'),
  );
  expect(String(props.fullScreenSwipeEnabled)).toBe('false');
});
