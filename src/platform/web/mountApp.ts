import './page.css';
import i18next from 'i18next';
import type {ReactNode} from 'react';
import {AppRegistry} from 'react-native';
import appConfig from '../../../app.json';

export function mountApp(app: ReactNode): void {
  i18next.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  AppRegistry.registerComponent(appConfig.name, () => () => app);
  AppRegistry.runApplication(appConfig.name, {rootTag: document.getElementById('root')});
}
