const mockRequests: string[] = [];

/** The name of each control that the app has asked Android to focus. */
export const focusRequests = mockRequests;

// Android answers the focus command with a focus event, which is all that the app learns.
jest.mock('react-native/Libraries/Components/View/View', () =>
  jest.requireActual('react-native/Libraries/Components/View/View'),
);
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => {
  const { Component, createElement } = require('react');
  class NativeView extends Component {
    measure() {}
    render() {
      return createElement('View', this.props);
    }
  }
  const requestTVFocus = ({ props }) => {
    mockRequests.push(props.accessibilityLabel);
    props.onFocus?.({ nativeEvent: {} });
  };
  return {
    __esModule: true,
    default: NativeView,
    Commands: { requestTVFocus, setDestinations() {} },
  };
});
