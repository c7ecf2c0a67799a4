export { ContactsScreen as default } from '../features/safeguarding/contacts/contacts-screen';
