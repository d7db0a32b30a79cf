export interface MailSender {
  /** Where a code can be read, which the sign-in screen tells the person. */
  delivery: 'terminal' | 'mail';
  sendSignInCode: (address: string, code: string) => Promise<void>;
}

export function terminalMailSender(print: (line: string) => void): MailSender {
  return {
    delivery: 'terminal',
    sendSignInCode(address, code) {
      print(`Sign-in code for ${address}: ${code}`);
      return Promise.resolve();
    },
  };
}
