/** Fades a participant who has sent nothing for 30 s. */
export const awayStyle = {opacity: 0.45};
