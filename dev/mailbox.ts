import axios from 'axios';

export interface SentCode {
  email: string;
  code: string;
}

/** Returns the latest sign-in code that the dev server sent to `email`, or to anyone without it. */
export async function fetchLatestCode(apiBaseUrl: string, email?: string): Promise<SentCode> {
  const response = await axios.get<SentCode>(`${apiBaseUrl}/dev/mailbox`, { params: { email } });
  return response.data;
}
