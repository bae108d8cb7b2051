// The client of the small server that `npm run dev` starts beside the API, on the same host.
export function connectDevServices(host, port = process.env.EXPO_PUBLIC_DEV_SERVICES_PORT) {
  async function get(path) {
    const response = await fetch(`http://${host}:${port}${path}`);
    if (!response.ok) throw new Error(`The dev services answered ${response.status} to ${path}.`);
    return response.json();
  }

  return {
    async getSetup() {
      const { apiPort, ...setup } = await get('/setup');
      return { ...setup, apiUrl: `http://${host}:${apiPort}` };
    },

    takeAlerts: (token) => get(`/alerts?token=${token}`),
  };
}
