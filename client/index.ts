import { registerRootComponent } from 'expo';
import { App } from '@/app/app';
import { preparePage } from '@/services/browser-page';
import { startCrashReports } from '@/services/crash-reports';

startCrashReports();
preparePage();
registerRootComponent(App);
