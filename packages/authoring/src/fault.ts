export interface Place {
  file: string;
  line: number;
}

export interface Fault extends Place {
  message: string;
  isWarning?: boolean;
}

export const describeFault = ({ file, line, message, isWarning }: Fault) =>
  `${file}:${line}: ${isWarning ? 'warning' : 'error'}: ${message}`;
