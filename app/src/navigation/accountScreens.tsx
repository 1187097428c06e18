import { AccountScreen } from '../features/account/AccountScreen';
import { ChangeEmailScreen } from '../features/account/forms/ChangeEmailScreen';
import { ChangePasswordScreen } from '../features/account/forms/ChangePasswordScreen';
import { DeleteFromServerScreen } from '../features/account/forms/DeleteFromServerScreen';
import { RegisterScreen } from '../features/account/forms/RegisterScreen';
import { ResetPasswordScreen } from '../features/account/forms/ResetPasswordScreen';
import { SignInScreen } from '../features/account/forms/SignInScreen';
import { MembersScreen } from '../features/account/sharing/MembersScreen';
import { UploadTeamsScreen } from '../features/account/sharing/UploadTeamsScreen';
import { Stack } from './Stack';

export const accountScreens = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Register" component={RegisterScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="UploadTeams" component={UploadTeamsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="DeleteFromServer" component={DeleteFromServerScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
  </>
);
