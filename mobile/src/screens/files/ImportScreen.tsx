import { usePreventRemove } from '@react-navigation/native';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './preview/PreviewStep';
import { OpeningStep, QuestionStep } from './QuestionStep';
import { StartStep } from './StartStep';
import { useImport } from './useImport';

export function ImportScreen() {
  const flow = useImport();
  const { step } = flow;
  // Back goes to the step before, and leaves the screen only from the first.
  usePreventRemove(step.name !== 'start', flow.back);

  switch (step.name) {
    case 'start':
      return <StartStep flow={flow} />;
    case 'opening':
      return <OpeningStep flow={flow} step={step} />;
    case 'columns':
      return <ColumnsStep flow={flow} step={step} />;
    case 'question':
      return <QuestionStep flow={flow} step={step} />;
    case 'preview':
      return <PreviewStep flow={flow} step={step} />;
  }
}
