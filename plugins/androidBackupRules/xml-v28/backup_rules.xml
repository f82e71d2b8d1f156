<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. -->
<full-backup-content>
  <include domain="sharedpref" path="." />
  <exclude domain="sharedpref" path="SecureStore" />
  <include domain="file" path="SQLite" requireFlags="deviceToDeviceTransfer" />
  <include domain="file" path="photos" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
