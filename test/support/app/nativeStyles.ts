/* eslint-env jest */
// Import this to resolve `className` as a phone does. NativeWind is otherwise inactive under Jest.
import {readFileSync} from 'node:fs';
import postcss from 'postcss';
import {Platform} from 'react-native';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import tailwindcss from 'tailwindcss';

let compiledCss: string;

beforeAll(async () => {
  process.env.NATIVEWIND_OS = Platform.OS;
  const processor = postcss(tailwindcss(require('../../../tailwind.config')));
  compiledCss = (await processor.process(readFileSync('global.css'), {from: undefined})).css;
  setupAllComponents();
});

beforeEach(() => registerCSS(compiledCss, {inlineRem: 16}));
