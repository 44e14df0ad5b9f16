declare module '*.css';

declare module 'moment/locale/*';

declare module 'iconsax-react-nativejs/dist/esm/*' {
  import type {Icon} from 'iconsax-react-nativejs';

  const icon: Icon;
  export default icon;
}
