import { Row } from '#/kit/layout/Row';
import { Screen } from '#/kit/layout/Screen';

const TITLES = Array.from({ length: 12 }, (_item, index) => `Row ${index + 1}`);

/** The least that opening a screen can cost. Only the benchmark's build has it, in the place of Settings. */
export const SettingsScreen = () => (
  <Screen title="Floor">
    {TITLES.map((title) => (
      <Row key={title} title={title} />
    ))}
  </Screen>
);
