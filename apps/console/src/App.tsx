import type { ReactElement } from 'react';
import { useSession } from './api/session';
import { AppBar } from './components/AppBar';
import { QueryState } from './components/QueryState';
import { OperatorPage } from './operator/OperatorPage';
import { SignInPage } from './session/SignInPage';
import { SupervisorPage } from './supervisor/SupervisorPage';

export function App(): ReactElement {
  const query = useSession();
  const staff = query.data?.staff;
  if (staff) return staff.role === 'operator' ? <OperatorPage staff={staff} /> : <SupervisorPage staff={staff} />;
  return (
    <>
      <AppBar />
      <main className="page page-narrow">
        {query.data ? <SignInPage endReason={query.data.endReason} /> : <QueryState query={query} />}
      </main>
    </>
  );
}
