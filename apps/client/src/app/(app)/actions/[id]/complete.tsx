export { CompletionScreen as default } from '../../../../features/actions/screens/completion-screen';
