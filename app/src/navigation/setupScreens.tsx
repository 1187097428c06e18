import { ActionEditScreen } from '../features/actions/ActionEditScreen';
import { ActionsScreen } from '../features/actions/ActionsScreen';
import { ContactsImportScreen } from '../features/rosterImport/ContactsImportScreen';
import { PlayerNumbersScreen } from '../features/rosterImport/PlayerNumbersScreen';
import { TextImportScreen } from '../features/rosterImport/TextImportScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TeamSettingsScreen } from '../features/settings/TeamSettingsScreen';
import { Stack } from './Stack';

export const setupScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="TeamSettings" component={TeamSettingsScreen} />
    <Stack.Screen name="Actions" component={ActionsScreen} />
    <Stack.Screen name="ActionEdit" component={ActionEditScreen} />
    <Stack.Screen name="TextImport" component={TextImportScreen} />
    <Stack.Screen name="ContactsImport" component={ContactsImportScreen} />
    <Stack.Screen name="PlayerNumbers" component={PlayerNumbersScreen} />
  </>
);
