declare module 'rollbar/src/react-native/rollbar' {
  import Rollbar from 'rollbar';
  export default Rollbar;
}
