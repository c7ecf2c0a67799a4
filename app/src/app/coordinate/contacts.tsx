export { EditContactsScreen as default } from '../../features/safeguarding/contacts/edit-contacts-screen';
