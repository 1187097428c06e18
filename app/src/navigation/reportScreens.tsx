import { SentReportScreen } from '../features/reports/SentReportScreen';
import { SentReportsScreen } from '../features/reports/SentReportsScreen';
import { Stack } from './Stack';

export const reportScreens = (
  <>
    <Stack.Screen name="SentReports" component={SentReportsScreen} />
    <Stack.Screen name="SentReport" component={SentReportScreen} />
  </>
);
