const libraryMock = require('@gorhom/bottom-sheet/mock');
const {Portal, PortalProvider} = require('@gorhom/portal');

/** Unlike the library's mock, it renders in a portal, and only while presented. */
class BottomSheetModal extends libraryMock.BottomSheetModal {
  state = {isPresented: false};
  present() {
    this.setState({isPresented: true});
  }
  dismiss() {
    this.setState({isPresented: false}, this.props.onDismiss);
  }
  render() {
    return this.state.isPresented && <Portal>{this.props.children}</Portal>;
  }
}

module.exports = {
  ...libraryMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  __esModule: true,
};
