export interface Login {
  email: string;
  displayName: string | null;
}

export interface LoginSession {
  userId: string;
  password: string;
  token: string;
}

/** Signs in without the form, and creates the account first if it does not exist. */
export async function createLogin(apiUrl: string, login: Login): Promise<LoginSession> {
  const response = await fetch(`${apiUrl}/dev/logins`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: login.email, displayName: login.displayName }),
  });
  if (!response.ok) {
    throw new Error(`POST /dev/logins for email=${login.email} gave status=${response.status}`);
  }
  return response.json();
}
