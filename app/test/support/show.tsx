import { NavigationContainer } from '@react-navigation/native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { Role } from '@wedding/contract';
import type { ReactElement } from 'react';
import { Providers } from '../../components/Providers';
import { OpenWedding } from '../../stores/weddings';
import { wedding } from './samples';
import './signedIn';

const Tabs = createBottomTabNavigator();

/** Draws a screen inside an open wedding, on the app's real stores. */
export const show = (page: ReactElement, role: Role = 'guest') =>
  render(
    <Providers>
      <OpenWedding value={{ ...wedding, role }}>
        <NavigationContainer>
          <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
            <Tabs.Screen name="Page">{() => page}</Tabs.Screen>
          </Tabs.Navigator>
        </NavigationContainer>
      </OpenWedding>
    </Providers>,
  );

/** Presses the last button of that name, which is a dialog's when one is open. */
export async function press(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)!));
}
