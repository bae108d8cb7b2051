import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useMe } from '../../api/accounts';
import { agreementChecked } from '../../redux/slices/account.slice';

// Keeps on the phone whether the server has the customer's agreement to today's documents, so that
// the app can open offline.
export default function AgreementCheck() {
  const dispatch = useDispatch();
  const { data: user } = useMe();

  useEffect(() => {
    if (user) dispatch(agreementChecked(user));
  }, [dispatch, user]);

  return null;
}
