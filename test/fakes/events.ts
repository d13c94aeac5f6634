export function fakeEvent() {
  const listeners = [];
  return {
    listeners,
    emit: (...args) => [...listeners].forEach(listener => listener(...args)),
    on(listener) {
      listeners.push(listener);
      return () => void listeners.splice(listeners.indexOf(listener), 1);
    },
  };
}
