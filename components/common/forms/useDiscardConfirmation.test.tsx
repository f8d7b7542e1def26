import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { screen, userEvent } from '@testing-library/react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { renderWithDesignSystem } from '@/tests/support/renderWithDesignSystem';
import { TextField } from './TextField';
import { useDiscardConfirmation } from './useDiscardConfirmation';

const Stack = createStackNavigator();

function DirtyFormScreen({ navigation }) {
  const { allowLeaving } = useDiscardConfirmation(true);
  function saveForm() {
    allowLeaving();
    navigation.goBack();
  }
  return (
    <FormScreen title="New lead" footer={<Button label="Save" onPress={saveForm} />}>
      <TextField label="Name" value="Carla" />
    </FormScreen>
  );
}

beforeEach(() =>
  renderWithDesignSystem(
    <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Home">{() => <AppText>Home</AppText>}</Stack.Screen>
        <Stack.Screen name="Form" component={DirtyFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  ),
);

test('a dirty form stays open when the user keeps editing', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  await userEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Carla');
});

test('a dirty form closes when the user discards it', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

test('a dirty form closes without a confirmation after allowLeaving', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
