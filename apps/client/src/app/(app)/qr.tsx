export { MyQrScreen as default } from '../../features/qualifications/qr/my-qr-screen';
