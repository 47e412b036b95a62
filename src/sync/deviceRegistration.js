/** Makes the device registration follow the notification permission. */
export async function updateDeviceRegistration(context, authorizer) {
  const { services, storage } = context;
  const registration = await services.pushService.register();
  const pushToken = registration?.pushToken ?? null;
  const { registeredPushToken } = await storage.account.readFields();
  if (pushToken === registeredPushToken) {
    return;
  }
  await authorizer.send(session =>
    registration
      ? services.registrationApi.registerDevice(session, registration)
      : services.registrationApi.unregisterDevice(session),
  );
  await storage.account.writeFields({ registeredPushToken: pushToken });
}
