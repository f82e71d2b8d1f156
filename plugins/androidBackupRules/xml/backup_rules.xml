<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 and lower, which cannot tell a transfer from a cloud backup. -->
<full-backup-content>
  <include domain="sharedpref" path="." />
  <exclude domain="sharedpref" path="SecureStore" />
</full-backup-content>
