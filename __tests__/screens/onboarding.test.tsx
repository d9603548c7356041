import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testHelpers/renderApp';
import {
  answerWizardSteps,
  completeOnboarding,
  fillFields,
  press,
  pressAndroidBack,
} from '../../testHelpers/screenActions';
import { startShop } from '../../testHelpers/testDevice';

it('acceptance 1: the wizard shows $78.13 with its breakdown', async () => {
  await renderApp();
  await press('Get started');

  await answerWizardSteps('$60,000', '40000', '1,600', '20', '50');

  expect(screen.getByTestId('hourly-rate')).toHaveTextContent('$78.13');
  expect(screen.getByText('$62.50')).toBeOnTheScreen();
  expect(screen.getByText('$15.63')).toBeOnTheScreen();
});

it('leads to the seeded Price Book after saving', async () => {
  await renderApp();

  await completeOnboarding();

  expect(screen.getByText('Install bypass humidifier')).toBeOnTheScreen();
});

it.each([
  [['123,00'], 'Enter an amount like 1,250.50.'],
  [['10000000'], 'The most you can enter is $9,999,999.99.'],
  [['1', '1', '99'], 'Enter 100 to 4,000 hours per technician.'],
  [['1', '1', '4001'], 'Enter 100 to 4,000 hours per technician.'],
  [['1', '1', 'many'], 'Enter 100 to 4,000 hours per technician.'],
  [['1', '1', '100', '81'], 'Enter a number from 0 to 80.'],
])('keeps the last answer of %j and says %j', async (answers, expectedMessage) => {
  await renderApp();
  await press('Get started');

  await answerWizardSteps(...answers);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByTestId('wizard-field')).toHaveDisplayValue(answers.at(-1)!);
});

it('returns to the previous answer on Android Back', async () => {
  await renderApp();
  await press('Get started');
  await answerWizardSteps('60,000');

  await pressAndroidBack();

  expect(screen.getByTestId('wizard-field')).toHaveDisplayValue('60,000');
});

it('prices a four-technician shop at $167.21 through the worksheets', async () => {
  await renderApp();
  await press('Get started', 'Help me figure it');

  await fillFields({
    'Number of technicians': '4',
    'Wage per hour': '30',
    'Taxes and benefits on top': '62.462',
  });
  await press(/^Use /, 'Next', 'Help me figure it');
  await fillFields({ 'Rent and utilities': '20,000', 'Trucks and fuel': '15,000' });
  await press('Use $420,000 a year', 'Next', 'Help me figure it');
  await fillFields({ 'Paid hours a call': '1.5', 'Working days a year': '242' });
  await press('Use 5,808 a year', 'Next');
  await answerWizardSteps('15', '100');

  expect(screen.getByTestId('hourly-rate')).toHaveTextContent('$167.21');
  expect(screen.getByText('1,452')).toBeOnTheScreen();
});

it('explains a term in a help sheet', async () => {
  await renderApp();

  await press('Get started', 'Help: Pay plus burden');

  expect(screen.getByText(/^Burden is what/)).toBeOnTheScreen();
});

it('offers Retry instead of onboarding when the stored data cannot be read', async () => {
  const { adapters } = await startShop();
  jest.spyOn(adapters.storage, 'getMany').mockRejectedValueOnce(new Error('EIO'));
  await renderApp(adapters);

  await press('Retry');

  expect(screen.getByText('No quotes yet – tap New Quote')).toBeOnTheScreen();
});
