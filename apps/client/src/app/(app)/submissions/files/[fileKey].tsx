export { AttachmentScreen as default } from '../../../../features/submissions/attachment-screen';
